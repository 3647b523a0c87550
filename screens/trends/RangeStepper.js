import { useState } from 'react';
import { I18nManager, StyleSheet } from 'react-native';
import Button, { IconButton } from '../../components/Button';
import DateField from '../../components/DateField';
import { useChoose } from '../../components/Dialog';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { dateOfDay, rangeBetween, stepRange } from '../../rules/trends/dateRanges';
import { datesInWords } from '../../rules/trends/trendWords';

const [BACK, FORWARD] = I18nManager.isRTL ? ['chevron-forward', 'chevron-back'] : ['chevron-back', 'chevron-forward'];

function DatesForm({ dates, today, onDone }) {
  const [from, setFrom] = useState(dates.from);
  const [to, setTo] = useState(dates.to);
  return (
    <>
      <DateField label="From" date={from} latest={today} onChange={setFrom} />
      <DateField label="To" date={to} latest={today} onChange={setTo} />
      <Button title="Show these dates" disabled={!from || !to} onPress={() => onDone([from, to])} />
    </>
  );
}

/** The dates in view. Its arrows step by a range, and a tap on it takes any two dates. */
export default function RangeStepper({ view: { range, dates, today, trend }, onChoose }) {
  const choose = useChoose();
  const shown = { from: dateOfDay(trend.firstDay), to: dates.to };
  const words = datesInWords(shown);

  async function pickDates() {
    const body = (answer) => <DatesForm dates={shown} today={today} onDone={answer} />;
    const picked = await choose({ title: 'Dates', body });
    if (picked) onChoose(rangeBetween(picked, today));
  }

  function arrow(direction, icon, label) {
    const next = stepRange(range, direction, today);
    return (
      <IconButton
        icon={icon}
        label={label}
        tone={next ? 'accent' : 'dim'}
        disabled={!next}
        onPress={() => onChoose(next)}
      />
    );
  }

  return (
    <Row style={styles.row}>
      {arrow(-1, BACK, 'Earlier range')}
      <Touchable aria-label={`Dates: ${words}`} style={styles.dates} onPress={pickDates}>
        <Text variant="bar" bold center tone="accent">
          {words}
        </Text>
      </Touchable>
      {arrow(1, FORWARD, 'Later range')}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 0 },
  dates: { flex: 1, justifyContent: 'center' },
});
