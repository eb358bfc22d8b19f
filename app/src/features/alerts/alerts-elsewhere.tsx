import type { Alert } from '@icm/domain/alerts/alert';
import type { Asset } from '@icm/domain/assets/asset';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { View, type ViewStyle } from 'react-native';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import type { SectionName } from '../../navigation/sections';
import { conditions } from '../../ui/badge';
import { Button } from '../../ui/button';
import { RowCard, Section } from '../../ui/card';
import { Stat } from '../../ui/facts';
import { Icon } from '../../ui/icon';
import { useIsWide } from '../../ui/room';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { fonts, radius } from '../../ui/tokens';
import { useAlertRow } from './alert-row';
import { alertsAddress, overtakenAmong, useAlertViews } from './views';

const mostOnHome = 3;
const mostOnBadge = 99;

function useLinkedRow(titledBy?: 'point') {
  const [go, rowOf] = [useGo(), useAlertRow(titledBy)];
  return (alert: Alert) => (
    <Row key={alert.id} {...rowOf(alert)} onPress={() => go.to(addresses.alert(alert.id))} />
  );
}

/** For a phone. On a desk, the plant overview lists them. */
export function NeedsAcknowledging() {
  const [go, linkedRow] = [useGo(), useLinkedRow()];
  const { open, unseen } = useAlertViews();
  const count = open.length + unseen.length;
  if (useIsWide() || count === 0) return null;
  const isOvertaken = overtakenAmong(open);
  const shown = open.filter((alert) => !isOvertaken(alert)).slice(0, mostOnHome);
  return (
    <Section title={`Needs acknowledging · ${count}`}>
      <RowCard>
        {shown.map(linkedRow)}
        {open.length > shown.length && (
          <Button
            kind="quiet"
            label={`All ${open.length} open alerts`}
            onPress={() => go.toPage(alertsAddress('open'))}
          />
        )}
        {unseen.length > 0 && (
          <Row
            title={`${unseen.length} cleared, not seen`}
            leading={<Icon shape={EyeOff} size={18} />}
            onPress={() => go.toPage(alertsAddress('unseen'))}
          />
        )}
      </RowCard>
    </Section>
  );
}

export function AssetAlerts({ asset }: { asset: Asset }) {
  const linkedRow = useLinkedRow('point');
  const active = useAlertViews().active.filter(({ asset_id }) => asset_id === asset.id);
  if (active.length === 0) return null;
  return (
    <Section title="Active alerts">
      <RowCard>{active.map(linkedRow)}</RowCard>
    </Section>
  );
}

export function AlertsStat({ style }: { style: ViewStyle }) {
  const go = useGo();
  const { active, open, unseen } = useAlertViews();
  const notSeen = unseen.length > 0 ? ` · ${unseen.length} cleared, not seen` : '';
  return (
    <View style={style}>
      <Stat
        label="Active alerts"
        value={String(active.length)}
        hint={`${open.length || 'None'} to acknowledge${notSeen}`}
        onPress={() =>
          go.toPage(alertsAddress(active.length === 0 && notSeen ? 'unseen' : 'active'))
        }
      />
    </View>
  );
}

const pill = { minWidth: 19, borderRadius: radius.full, paddingHorizontal: 6, paddingVertical: 2 };

/** Counts the open alerts, in the colour of the worst. */
export function OpenAlertsBadge({ section }: { section: SectionName }) {
  const [{ open }, colors] = [useAlertViews(), useColors()];
  const [worst] = open;
  if (section !== 'alerts' || !worst) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`${open.length} open`}
      style={[pill, { backgroundColor: colors[conditions[worst.severity].tone] }]}
    >
      <Text
        variant="tiny"
        color="onFill"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={{ fontFamily: fonts.bold }}
      >
        {open.length > mostOnBadge ? `${mostOnBadge}+` : open.length}
      </Text>
    </View>
  );
}
