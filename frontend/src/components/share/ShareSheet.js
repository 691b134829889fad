import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { useScreenLink } from '../../hooks/useScreenLink';
import { captureView } from '../../services/device/pictures';
import { usePalette } from '../../styles/scheme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { Button, Notice, Stack } from '../ui';
import { Poster } from './Poster';
import { sendMessage, sendPicture } from './send';

const PREVIEW_SHARE = 0.48;

/**
 * Offers something as a picture or as text. The picture is a Poster of `poster` and `children`, and
 * the text is `write({ group, roster, link })`, where the link opens `screen` with `params`.
 */
export function ShareSheet({ name, poster, write, screen, params, notice, children }) {
  const message = write({
    group: useGroup(),
    roster: useRoster(),
    link: useScreenLink()(screen, params),
  });
  const { muted, line } = usePalette();
  const height = useWindowDimensions().height * PREVIEW_SHARE;
  const view = useRef(null);
  // Taken before the tap, since a browser shares only in the moment after one.
  const picture = useMutation({ mutationFn: () => captureView(view.current) });
  const send = useAction('Couldn’t share the picture', () => sendPicture(picture.data, name));

  return (
    <Stack>
      <Notice text={notice} />
      <View style={[styles.preview, { height, backgroundColor: line }]}>
        {picture.data && (
          <Image
            source={picture.data}
            accessibilityLabel="The picture to share"
            contentFit="contain"
            style={styles.picture}
          />
        )}
        {picture.isError && (
          <Notice
            isProblem
            text="The picture couldn’t be drawn."
            action={{ label: 'Try again', onPress: picture.mutate }}
          />
        )}
        {!picture.data && !picture.isError && (
          <ActivityIndicator aria-label="Drawing the picture" color={muted} />
        )}
      </View>
      <Button
        icon="image"
        label="Share as a picture"
        disabled={!picture.data}
        isBusy={send.isBusy}
        onPress={send.run}
      />
      <Button
        kind="secondary"
        icon="link"
        label="Share as text, with a link"
        onPress={() => sendMessage(message)}
      />
      {!picture.data && (
        <View aria-hidden style={styles.offScreen}>
          <Poster {...poster} ref={view} onReady={() => picture.mutate()}>
            {children}
          </Poster>
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  preview: { justifyContent: 'center', padding: SPACE.sm, borderRadius: RADIUS.card },
  picture: { flex: 1 },
  offScreen: { position: 'absolute', bottom: 0, left: -2000 },
});
