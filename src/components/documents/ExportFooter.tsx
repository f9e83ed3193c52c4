import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { useDisclosure } from '@/hooks/useDisclosure';
import { useDocumentExport } from '@/hooks/useDocumentExport';
import type { DocumentBuilder } from '@/reports/context';

import { Button, ScreenFooter, type ButtonProps } from '../common';
import { ExportStatus } from './ExportStatus';
import { LanguageSheet } from './LanguageSheet';

export interface ExportAction extends Pick<ButtonProps, 'label' | 'icon' | 'variant'> {
  buildDocument: DocumentBuilder;
}

interface ExportFooterProps extends PropsWithChildren {
  actions: readonly ExportAction[];
  /** False for documents that are the same in every language. */
  asksLanguage?: boolean;
  failureMessage?: string;
}

/** A screen's export buttons with their progress. `children` are further buttons. */
export function ExportFooter({
  actions,
  asksLanguage = true,
  failureMessage,
  children,
}: ExportFooterProps): ReactNode {
  const { state, startExport } = useDocumentExport();
  const languageSheet = useDisclosure();
  const [selectedAction, setSelectedAction] = useState<ExportAction>();
  const isRunning = state.status === 'running';

  function selectAction(action: ExportAction): void {
    setSelectedAction(action);
    if (asksLanguage) languageSheet.onOpen();
    else startExport(action.buildDocument);
  }

  return (
    <>
      <ScreenFooter>
        <ExportStatus state={state} failureMessage={failureMessage} />
        <View className="flex-row flex-wrap gap-2">
          {actions.map((action) => (
            <Button
              key={action.label}
              {...action}
              className="max-w-full grow"
              isBusy={isRunning && action.label === selectedAction?.label}
              isDisabled={isRunning && action.label !== selectedAction?.label}
              onPress={() => selectAction(action)}
            />
          ))}
          {children}
        </View>
      </ScreenFooter>
      <LanguageSheet
        {...languageSheet}
        onSelect={(language) =>
          selectedAction && startExport(selectedAction.buildDocument, language)
        }
      />
    </>
  );
}
