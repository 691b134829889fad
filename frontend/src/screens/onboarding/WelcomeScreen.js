import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toast } from '../../components/layout/Toast';
import { Welcome } from '../../components/onboarding/Welcome';
import { isEnteringCode, useOnboarding } from '../../store/onboarding';

export function WelcomeScreen({ navigation }) {
  const { bottom } = useSafeAreaInsets();
  const needsCode = useOnboarding(isEnteringCode);

  useEffect(() => {
    if (!needsCode) return undefined;
    // After the navigator has started, so that the browser's Back button leads here.
    const timer = setTimeout(() => navigation.navigate('CodeEntry'));
    return () => clearTimeout(timer);
  }, [needsCode, navigation]);

  return (
    <Welcome>
      <Toast bottomInset={bottom} />
    </Welcome>
  );
}
