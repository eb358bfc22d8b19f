import { formTemplates } from '@icm/domain/forms/form-template';
import { describeRule } from '@icm/domain/round-schedules/recurrence';
import { roundSchedules } from '@icm/domain/round-schedules/round-schedule';
import { routes, type Route } from '@icm/domain/routes/route';
import { counted } from '@icm/domain/text/count';
import { byName } from '@icm/domain/text/search';
import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/screen';
import { useLookup, useRecords } from '../../store/hooks';
import { Badge, conditions } from '../../ui/badge';
import { Button } from '../../ui/button';
import { DataList } from '../../ui/data-list';
import { EmptyState } from '../../ui/empty-state';
import { Text } from '../../ui/text';
import { useMissingPoint } from './missing-points';

export const newRouteAddress = '/routes/new';

export function RoutesScreen() {
  const go = useGo();
  const [formOf, missingPointAt] = [useLookup(formTemplates), useMissingPoint()];
  const schedules = useRecords(roundSchedules);

  const formNames = ({ stops }: Route) =>
    [...new Set(stops.map((stop) => formOf(stop.form_template_id)?.name))].join(', ');
  const timing = ({ id }: Route) =>
    schedules
      .flatMap(({ route_id, rrule }) => (route_id === id ? describeRule(rrule) : []))
      .join('; ') || 'On demand only';
  const warning = ({ stops }: Route) =>
    stops.some(missingPointAt) ? (
      <Badge {...conditions.warning} label="Point missing" />
    ) : undefined;

  return (
    <Screen
      scroll={false}
      actions={
        <Button
          kind="primary"
          label="New route"
          icon={Plus}
          onPress={() => go.to(newRouteAddress)}
        />
      }
    >
      <DataList
        items={[...useRecords(routes)].sort(byName)}
        row={(route) => ({
          title: route.name,
          subtitle: [counted(route.stops.length, 'stop'), timing(route)],
          trailing: warning(route),
        })}
        columns={[
          {
            title: 'Route',
            flex: 3,
            value: (route) => route.name,
            cell: (route) => (
              <>
                <Text variant="strong">{route.name}</Text>
                {warning(route)}
              </>
            ),
          },
          { title: 'Stops', value: (route) => route.stops.length },
          { title: 'Forms', flex: 3, value: formNames },
          { title: 'Walked', flex: 4, value: timing },
        ]}
        onPress={({ id }) => go.to(`/routes/${id}/edit`)}
        empty={
          <EmptyState
            icon={RouteIcon}
            title="No routes yet."
            hint="Make one from the assets that an operator visits, in walking order."
          />
        }
      />
    </Screen>
  );
}
