import type { Asset } from '@icm/domain/assets/asset';
import { createProgram } from '@icm/domain/programs/commands';
import { describeInterval } from '@icm/domain/programs/next-due';
import { programs } from '@icm/domain/programs/program';
import Plus from 'lucide-react-native/icons/plus';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useCan } from '../../session/hooks';
import { useRecordsWhere } from '../../store/hooks';
import { Button } from '../../ui/button';
import { RowCard, Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { RunHoursLink } from '../run-hours/run-hours-link';
import { newProgramAddress } from './program-form';
import { programRow, useStandings } from './standing';

export function AssetPrograms({ asset }: { asset: Asset }) {
  const go = useGo();
  const standings = useStandings(useRecordsWhere(programs, 'asset_id', asset.id));
  const mayAdd = useCan(createProgram) && asset.deleted_at === null;
  const add = () => go.to(`${newProgramAddress}?asset=${asset.id}`);
  if (!mayAdd && standings.length === 0 && asset.run_hours === null) return null;
  return (
    <Section
      title="Preventive maintenance"
      action={mayAdd && <Button label="Add program" kind="quiet" icon={Plus} onPress={add} />}
    >
      <RowCard>
        {standings.map((program) => (
          <Row
            key={program.id}
            {...programRow(program)}
            subtitle={[describeInterval(program), program.next()]}
            onPress={() => go.to(addresses.program(program.id))}
          />
        ))}
        <RunHoursLink asset={asset} />
      </RowCard>
    </Section>
  );
}
