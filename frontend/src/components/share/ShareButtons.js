import { openSheet } from '../../store/overlay';
import { Button } from '../ui';
import { CupShare } from './CupShare';
import { MatchShare } from './MatchShare';

/** A Button's props, or a Page's or Section's `action`, for opening `content`, a ShareSheet of `what`. */
export const shareAction = (what, content) => ({
  icon: 'share',
  label: 'Share',
  accessibilityLabel: `Share ${what}`,
  onPress: () => openSheet({ title: `Share ${what}`, content }),
});

export const ShareMatchButton = ({ match, ...button }) => (
  <Button
    kind="secondary"
    {...shareAction('this match', <MatchShare match={match} />)}
    {...button}
  />
);

/** For a finished tournament. */
export const ShareCupButton = ({ tournament, ...button }) => (
  <Button
    kind="secondary"
    {...shareAction('the champions', <CupShare tournament={tournament} />)}
    {...button}
  />
);
