import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, type Question } from '@/components/common/ConfirmationSheet';
import { FeedbackContext, type Feedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';

import { MessageSnackbar, type MessageSnackbarProps } from './MessageSnackbar';

interface Message extends MessageSnackbarProps {
  key: number;
}

export function FeedbackProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const [message, setMessage] = useState<Message>();
  const [question, setQuestion] = useState<Question>();
  const [isQuestionOpen, setIsQuestionOpen] = useState(false);

  const feedback = useMemo((): Feedback => {
    const askQuestion = (content: Omit<Question, 'onAnswer'>): Promise<boolean> =>
      new Promise((onAnswer) => {
        setQuestion({ ...content, onAnswer });
        setIsQuestionOpen(true);
      });
    return {
      requestConfirmation: askQuestion,
      showAlert: (text, title = t('common.notDone')) =>
        void askQuestion({ title, message: text, confirmLabel: t('common.ok'), isAlert: true }),
      showSuccess(text, ...optionalActions) {
        const actions = optionalActions.filter((action) => action !== undefined);
        device.playConfirmationHaptic();
        setMessage((previous) => ({ key: (previous?.key ?? 0) + 1, text, actions }));
      },
    };
  }, [device, t]);

  return (
    <FeedbackContext value={feedback}>
      {children}
      {message && (
        <MessageSnackbar key={message.key} text={message.text} actions={message.actions} />
      )}
      {question && (
        <ConfirmationSheet
          question={question}
          isOpen={isQuestionOpen}
          onClose={() => setIsQuestionOpen(false)}
        />
      )}
    </FeedbackContext>
  );
}
