import { shallowEqual } from 'react-redux';
import { useGo } from '../../navigation/go';
import { useStoreValue } from '../../store/hooks';
import { RowCard, Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { usePointLookup } from '../points/point-picker';
import { selectDraftedPoints } from './reading-drafts';
import { readingAddress } from './take-reading';

/** On Home, so that a reading which was typed and left is not forgotten. */
export function UnsavedReadings() {
  const [go, lookUp] = [useGo(), usePointLookup()];
  const pointIds = useStoreValue(selectDraftedPoints, shallowEqual);
  if (pointIds.length === 0) return null;
  return (
    <Section title="Readings not saved yet">
      <RowCard>
        {pointIds.map((id) => (
          <Row
            key={id}
            title={lookUp(id).asset?.name ?? 'Reading'}
            subtitle={lookUp(id).point?.name}
            onPress={() => go.to(readingAddress(id))}
          />
        ))}
      </RowCard>
    </Section>
  );
}
