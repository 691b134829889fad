import { CommonActions } from '@react-navigation/native';

/** Starts afresh at the Clubhouse, with an optional screen on top, leaving no other group's behind. */
export function goHome(navigation, screenOnTop) {
  const routes = ['Home', screenOnTop].filter(Boolean).map((name) => ({ name }));
  navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
}
