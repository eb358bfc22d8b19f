import { breachOf } from '@icm/domain/points/limits';
import { shallowEqual } from 'react-redux';
import { useGo } from '../../navigation/go';
import { useStoreValue } from '../../store/hooks';
import { ConditionMark } from '../../ui/badge';
import { RowCard, Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { findingLooks } from '../forms/field-input/finding-note';
import { useEntryValue } from '../forms/field-input/live-entry';
import { usePointLookup } from '../points/point-picker';
import { selectDraftedPoints, useReadingDraft } from './reading-drafts';
import { readingAddress } from './take-reading';

function UnsavedReading({ pointId }: { pointId: string }) {
  const go = useGo();
  const { point, asset } = usePointLookup()(pointId);
  const answers = useEntryValue(useReadingDraft(pointId), (entry) => entry.answers);
  const isAlarm = Object.values(answers).some(
    ({ value }) =>
      point && typeof value === 'number' && breachOf(value, point)?.severity === 'alarm',
  );
  return (
    <Row
      title={asset?.name ?? 'Reading'}
      subtitle={[point?.name, isAlarm && findingLooks.alarm.advice]}
      leading={isAlarm && <ConditionMark condition="alarm" />}
      onPress={() => go.to(readingAddress(pointId))}
    />
  );
}

/** On Home, so that a reading which was typed and left is not forgotten. */
export function UnsavedReadings() {
  const pointIds = useStoreValue(selectDraftedPoints, shallowEqual);
  if (pointIds.length === 0) return null;
  return (
    <Section title="Readings not saved yet">
      <RowCard>
        {pointIds.map((id) => (
          <UnsavedReading key={id} pointId={id} />
        ))}
      </RowCard>
    </Section>
  );
}
