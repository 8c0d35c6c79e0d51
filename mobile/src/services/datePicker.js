import { currentLanguage, t } from '@pelota/rules/language';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '../components/Button';
import { ChosenField } from '../components/Picker';
import { Sheet } from '../components/Sheet';
import { layout } from '../theme';

/** Android's picker has no mode for both, so it asks for the day and then the time. */
function askOnAndroid({ withTime, value, onPick, ...bounds }) {
  // Its calendar is always in the device's language. Only the buttons can be worded.
  const buttons = { positiveButton: { label: t('OK') }, negativeButton: { label: t('Cancel') } };
  const askTime = day =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: day,
      ...buttons,
      onValueChange: (_, time) => onPick(time),
    });
  DateTimePickerAndroid.open({
    mode: 'date',
    value,
    ...bounds,
    ...buttons,
    onValueChange: (_, day) => (withTime ? askTime : onPick)(day),
  });
}

/** A field that opens the device's own picker. It shows `title`, and gives `onPick` a Date. */
export function DatePicker({
  date,
  startAt,
  withTime,
  minimumDate,
  maximumDate,
  onPick,
  ...field
}) {
  const [spun, setSpun] = useState(null);
  const value = date ?? startAt;
  const open = () =>
    Platform.OS === 'android'
      ? askOnAndroid({ withTime, value, minimumDate, maximumDate, onPick })
      : setSpun(value);
  function finish() {
    onPick(spun);
    setSpun(null);
  }
  return (
    <>
      <ChosenField {...field} onPress={open} />
      {spun && (
        <Sheet title={field.label} onClose={() => setSpun(null)}>
          <View style={layout.page}>
            <DateTimePicker
              mode={withTime ? 'datetime' : 'date'}
              display="spinner"
              locale={currentLanguage()}
              themeVariant="dark"
              value={spun}
              minimumDate={minimumDate}
              maximumDate={maximumDate}
              onValueChange={(_, next) => setSpun(next)}
            />
            <Button title={t('Done')} onPress={finish} />
          </View>
        </Sheet>
      )}
    </>
  );
}
