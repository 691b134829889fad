const failure = (reason, tip) => ({ failureReason: `${reason} ${tip}` });

export const FAILURES = {
  unreadable: failure(
    'This video could not be read to the end.',
    "Film it again with your phone's camera app, at 1080p, and upload the whole file.",
  ),
  noPlayer: failure(
    'No player could be seen for most of this clip.',
    'Film in good light, with your whole body in view and filling about half the height.',
  ),
  noSwing: failure(
    'No swing could be seen in this clip.',
    'Film one whole stroke from the side, with both arms in view and nobody else in the picture.',
  ),
  noServe: failure(
    'No serve could be seen, as neither hand was seen above your head.',
    'Check the stroke that you chose, and film with room above you for your whole arm.',
  ),
  unclear: failure(
    'Too little of your arms and legs could be seen to judge this swing.',
    'Film from further back, on the side that your chest faces, with both feet in the picture.',
  ),
  timedOut: failure(
    'The analysis took too long and was stopped.',
    'Try again, or film a shorter clip at 1080p.',
  ),
  crashed: failure(
    'The analysis stopped unexpectedly.',
    'Try again, or film a shorter clip at 1080p.',
  ),
};
