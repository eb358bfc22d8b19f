import { RowCard } from '../ui/card';
import { Icon } from '../ui/icon';
import { Row } from '../ui/row';
import { useGo } from './go';
import { useSections } from './pages';
import { Screen } from './screen';

export function MoreScreen() {
  const go = useGo();
  const others = useSections().filter(({ isTab }) => !isTab);
  return (
    <Screen narrow>
      <RowCard>
        {others.map(({ name, label, icon, address }) => (
          <Row
            key={name}
            title={label}
            leading={<Icon shape={icon} />}
            onPress={() => go.to(address)}
          />
        ))}
      </RowCard>
    </Screen>
  );
}
