import { addDays, formatSiteDate, mondayOf } from '@icm/domain/time/site-time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../button';
import { Inline } from '../layout';
import { MostTextScale } from '../room';
import { Hint, Text } from '../text';
import { themedStyles } from '../theme';
import { radius, textScales, touch } from '../tokens';
import { Touchable } from '../touchable';

export const weekdayNames = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function firstOfMonth(date: string, monthsOn = 0) {
  const first = new Date(date);
  first.setUTCMonth(first.getUTCMonth() + monthsOn, 1);
  return first.toISOString().slice(0, 10);
}

interface Props {
  today: string;
  chosen: string | null | undefined;
  onPick: (date: string) => void;
}

export function Calendar({ today, chosen, onPick }: Props) {
  const styles = useStyles();
  const [month, setMonth] = useState(firstOfMonth(chosen ?? today));
  const turn = (months: number) => () => setMonth(firstOfMonth(month, months));
  const dates = Array.from({ length: 42 }, (_, index) => addDays(mondayOf(month), index));

  return (
    <ScrollView>
      <MostTextScale value={textScales.bar}>
        <Inline gap="none">
          <IconButton label="Previous year" icon={ChevronsLeft} onPress={turn(-12)} />
          <IconButton label="Previous month" icon={ChevronLeft} onPress={turn(-1)} />
          <Text variant="heading" align="center" style={{ flex: 1 }}>
            {formatSiteDate(month, 'month')}
          </Text>
          <IconButton label="Next month" icon={ChevronRight} onPress={turn(1)} />
          <IconButton label="Next year" icon={ChevronsRight} onPress={turn(12)} />
        </Inline>
        <Inline wrap gap="none">
          {weekdayNames.map((name) => (
            <View key={name} style={styles.cell}>
              <Hint>{name}</Hint>
            </View>
          ))}
          {dates.map((date) => (
            <Touchable
              key={date}
              aria-label={formatSiteDate(date, 'date')}
              onPress={() => onPick(date)}
              style={[
                styles.cell,
                date === today && styles.today,
                date === chosen && styles.chosen,
              ]}
            >
              <Text
                color={date === chosen ? 'onFill' : firstOfMonth(date) === month ? 'ink' : 'muted'}
              >
                {Number(date.slice(8))}
              </Text>
            </Touchable>
          ))}
        </Inline>
      </MostTextScale>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: {
    width: '14.28%',
    minHeight: touch.normal,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  today: { backgroundColor: colors.sunken },
  chosen: { backgroundColor: colors.action },
}));
