import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/common';
import { AUDIT_ANSWERS } from '@/domain/audits';
import { useTheme } from '@/hooks/useTheme';
import { TONES } from '@/theme/colors';
import type { AuditAnswer } from '@/types/records';

import { ANSWER_APPEARANCE } from './appearance';

interface AnswerButtonsProps {
  /** Names the group for screen readers. */
  label: string;
  value: AuditAnswer | null;
  onChange: (answer: AuditAnswer) => void;
}

export function AnswerButtons({ label, value, onChange }: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
      {AUDIT_ANSWERS.map((answer) => {
        const isSelected = answer === value;
        const { icon, tone } = ANSWER_APPEARANCE[answer];
        const textColor = isSelected ? 'background' : 'text';
        return (
          <Pressable
            key={answer}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(answer)}
            className="min-h-14 min-w-14 max-w-full grow items-center justify-center rounded-2xl px-1.5 py-1 active:opacity-70"
            style={{ backgroundColor: colors[isSelected ? TONES[tone].foreground : 'input'] }}
          >
            <Icon name={icon} size={18} color={textColor} />
            <Text variant="label" color={textColor}>
              {t(`audits.answers.${answer}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
