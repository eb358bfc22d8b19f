import { allows } from '@icm/domain/api/access';
import { exportKind, exportSite } from '@icm/domain/exports/commands';
import { importKindNames, importKinds } from '@icm/domain/imports/kinds';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/screen';
import { useMe } from '../../session/hooks';
import { useShareFile } from '../../session/server-data';
import { Button } from '../../ui/button';
import { Card, RowCard, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Columns, Inline, Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Hint } from '../../ui/text';
import { importAddress } from './address';

export function DataScreen() {
  const [go, share, { role }] = [useGo(), useShareFile(), useMe()];
  const importable = importKindNames.filter((kind) => allows(importKinds[kind].access, role));
  return (
    <Screen>
      <Columns minWidth={400} gap="lg">
        <Section title="Import from a spreadsheet">
          <RowCard>
            {importable.map((kind) => (
              <Row
                key={kind}
                title={importKinds[kind].label}
                subtitle={importKinds[kind].hint}
                trailing={<Icon shape={ChevronRight} color="muted" />}
                onPress={() => go.to(importAddress(kind))}
              />
            ))}
          </RowCard>
        </Section>
        <Stack>
          <Section title="Export a spreadsheet">
            <Card>
              <Hint>
                CSV files in the columns that import reads. To change many records at once, edit one
                and import it.
              </Hint>
              <Inline wrap>
                {importKindNames.map((kind) => (
                  <Button
                    key={kind}
                    label={importKinds[kind].label}
                    icon={Download}
                    onPress={() => share(exportKind[kind], {})}
                  />
                ))}
              </Inline>
            </Card>
          </Section>
          {allows(exportSite.access, role) && (
            <Section title="Export the whole site">
              <Card>
                <Hint>
                  One ZIP file of all records, readings and photos. It holds no password or secret.
                  A large site takes some minutes.
                </Hint>
                <Inline>
                  <Button
                    label="Export everything"
                    icon={Download}
                    onPress={() => share(exportSite, {})}
                  />
                </Inline>
              </Card>
            </Section>
          )}
        </Stack>
      </Columns>
    </Screen>
  );
}
