import type { RootStackParamList } from './root-navigator';

// Types `useNavigation()` in every screen.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
