import { View } from 'react-native';
import Chip, { Chips } from '../../components/Chip';
import Text from '../../components/Text';
import { formatMonthAndYear, formatter } from '../../rules/text/time';

const formatYear = formatter({ year: 'numeric' });
const formatMonth = formatter({ month: 'short' });

/** `months` are as 2027-01, newest first. The newest year is on top, and within a year they are in their order. */
export default function MonthGrid({ months, chosen, onChoose }) {
  const years = [...new Set(months.map((month) => month.slice(0, 4)))];
  return years.map((year) => {
    const ofYear = months.filter((month) => month.startsWith(year)).reverse();
    return (
      <View key={year}>
        <Text bold>{formatYear(Date.parse(ofYear[0]))}</Text>
        <Chips>
          {ofYear.map((month) => (
            <Chip
              key={month}
              text={formatMonth(Date.parse(month))}
              aria-label={formatMonthAndYear(Date.parse(month))}
              on={month === chosen}
              selected={month === chosen}
              onPress={() => onChoose(month)}
            />
          ))}
        </Chips>
      </View>
    );
  });
}
