import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState } from '../ui/empty-state';
import { Screen } from './screen';
import { Detail } from './split-screen';

/** Serves as a whole screen, or as the detail beside a list. */
export const NotFound = () => (
  <Detail title="Not found">
    <EmptyState
      icon={SearchX}
      title="There is nothing here."
      hint="It may have been deleted, or not have reached this device yet."
    />
  </Detail>
);

export const NotAllowed = () => (
  <Screen isDetail>
    <EmptyState
      icon={Lock}
      title="Your role does not allow this."
      hint="Ask an administrator if you need it."
    />
  </Screen>
);
