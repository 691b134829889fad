import { LinkingContext } from '@react-navigation/native';
import { useContext } from 'react';
import { SERVER_ORIGIN } from '../config/server';

/**
 * Gives `linkTo(screen, params)`: the full web address of a screen or tab of the active group, for
 * sharing. It takes the same names and params as `navigation.navigate`.
 */
export function useScreenLink() {
  const { config, getPathFromState } = useContext(LinkingContext).options;
  return (name, params) => {
    const state = { routes: [{ name, params }] };
    const isTab = name in config.screens.Home.screens;
    const path = getPathFromState(isTab ? { routes: [{ name: 'Home', state }] } : state, config);
    return (SERVER_ORIGIN || location.origin) + path;
  };
}
