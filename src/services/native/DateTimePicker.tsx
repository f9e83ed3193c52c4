import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Button, Modal, Platform, View } from 'react-native';

import type { DateTimePickerProps } from '../dateTimePicker';

const MONDAY = 1;

/** Uses the imperative API, because the component reopens its dialog on every render. */
function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const { mode, value, minimumDate, maximumDate } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, pickedValue) => props.onConfirm(pickedValue),
      onDismiss: props.onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  const [value, setValue] = useState(props.value);
  return (
    <Modal transparent animationType="fade" onRequestClose={props.onCancel}>
      <View className="flex-1 justify-end bg-scrim">
        <View className="items-center rounded-t-3xl bg-card pb-8">
          <View className="w-full flex-row justify-between p-3">
            <Button title={props.cancelLabel} onPress={props.onCancel} />
            <Button title={props.confirmLabel} onPress={() => props.onConfirm(value)} />
          </View>
          <NativePicker
            display="spinner"
            mode={props.mode}
            value={value}
            minimumDate={props.minimumDate}
            maximumDate={props.maximumDate}
            onValueChange={(_event, pickedValue) => setValue(pickedValue)}
          />
        </View>
      </View>
    </Modal>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
