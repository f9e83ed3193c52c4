import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Text } from '@/components/common';
import { encodeLabel, type LabelReference } from '@/domain/labels';
import { lightColors } from '@/theme/colors';

interface LabelPreviewProps extends LabelReference {
  code: string;
  size: number;
}

/** A QR code above its text. It is dark on white in both themes, so that any camera reads it. */
export function LabelPreview({ code, size, ...reference }: LabelPreviewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('labels.qrCodeOf', { code })}
      className="items-center self-center rounded-2xl border border-border px-2 pb-3 pt-2"
      style={{ backgroundColor: lightColors.card }}
    >
      <QRCode value={encodeLabel(reference)} size={size} quietZone={size / 7} />
      <Text variant="strong" style={{ color: lightColors.text }}>
        {code}
      </Text>
    </View>
  );
}
