import moment from 'moment';
import type { ReactNode } from 'react';

import type { DateTimePickerProps } from '@/services/dateTimePicker';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  const format = FORMATS[props.mode];
  const formatValue = (date?: Date): string | undefined => date && moment(date).format(format);
  return (
    <dialog
      ref={openDialog}
      onCancel={props.onCancel}
      style={{ padding: 24, borderRadius: 16, fontFamily: 'sans-serif' }}
    >
      <form
        style={{ display: 'grid', gap: 16 }}
        action={(data) => props.onConfirm(moment(String(data.get('value')), format).toDate())}
      >
        <input
          required
          name="value"
          aria-label="Picker value"
          type={props.mode}
          defaultValue={formatValue(props.value)}
          min={formatValue(props.minimumDate)}
          max={formatValue(props.maximumDate)}
        />
        <button type="submit">{props.confirmLabel}</button>
        <button type="button" onClick={props.onCancel}>
          {props.cancelLabel}
        </button>
      </form>
    </dialog>
  );
}
