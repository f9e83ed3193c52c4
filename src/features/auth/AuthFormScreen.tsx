import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Screen, Text } from '@/components/common';
import { SceneDrawing } from '@/components/drawings';
import { FormLayout, SubmitButton, type Submission } from '@/components/forms';

interface AuthFormScreenProps extends PropsWithChildren {
  title: string;
  message: string;
  submission: Submission;
  submitLabel: string;
}

/** A form about the password. Unlike `FormScreen`, it also works while signed out. */
export function AuthFormScreen({
  title,
  message,
  submission,
  submitLabel,
  children,
}: AuthFormScreenProps): ReactNode {
  return (
    <Screen title={title}>
      <FormLayout footer={<SubmitButton submission={submission} label={submitLabel} />}>
        <View className="items-center gap-4 pb-2">
          <SceneDrawing name="lock" size={128} />
          <Text color="muted" className="w-full text-center">
            {message}
          </Text>
        </View>
        {children}
      </FormLayout>
    </Screen>
  );
}
