import { RefreshControl } from 'react-native';
import { usePalette } from '../../styles/scheme';

export function PullToRefresh(props) {
  return <RefreshControl tintColor={usePalette().muted} {...props} />;
}
