import { isDecisionAllowed, type Complaint, type ComplaintDecision } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../../infrastructure/connectivity';
import { useWrite } from '../../../infrastructure/useWrite';
import { createDecisionWrite } from '../../../modules/complaints';
import { Button, FieldError } from '../../../shared/components/ui';
import { useConfirmDialog } from '../../../shared/hooks/useConfirmDialog';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { space } from '../../../shared/theme';

interface Action {
  decision: ComplaintDecision;
  label: string;
  variant: 'primary' | 'outline';
}

const getActions = (complaint: Complaint, now: number): Action[] => {
  if (!isDecisionAllowed(complaint, 'close', now)) return [];
  const canEscalate = isDecisionAllowed(complaint, 'escalate', now);
  if (isDecisionAllowed(complaint, 'accept', now)) {
    return [
      { decision: canEscalate ? 'escalate' : 'close', label: 'Not resolved', variant: 'outline' },
      { decision: 'accept', label: 'Accept', variant: 'primary' },
    ];
  }
  if (!canEscalate) return [{ decision: 'close', label: 'Withdraw complaint', variant: 'outline' }];
  return [
    { decision: 'close', label: 'Withdraw', variant: 'outline' },
    { decision: 'escalate', label: 'Escalate', variant: 'primary' },
  ];
};

interface ComplaintActionsProps {
  complaint: Complaint;
  now: number;
}

export const ComplaintActions = ({
  complaint,
  now,
}: ComplaintActionsProps): ReactElement | null => {
  const { id, partnerName } = complaint;
  const isOnline = useOnline();
  const isLargeText = useLargeText();
  const { submitWrite, status, failure } = useWrite();
  const [lastDecision, setLastDecision] = useState<ComplaintDecision>();
  const { openDialog, dialog } = useConfirmDialog({
    icon: 'xmark',
    accent: 'warning',
    title: 'Close this complaint?',
    message:
      complaint.status === 'answered'
        ? `It can’t be escalated again. We will tell ${partnerName} that it was not resolved.`
        : `${partnerName} will stop looking into it.`,
    confirmLabel: 'Close complaint',
    cancelLabel: 'Keep it open',
    write: createDecisionWrite(id, 'close'),
  });

  const handleDecision = (decision: ComplaintDecision): void => {
    if (decision === 'close') return openDialog();
    setLastDecision(decision);
    void submitWrite(createDecisionWrite(id, decision));
  };

  const actions = getActions(complaint, now);
  if (actions.length === 0) return null;
  const isPending = status === 'pending';
  return (
    <>
      <FieldError>{failure?.message}</FieldError>
      <View style={[styles.actions, !isLargeText && styles.row]}>
        {actions.map(({ decision, ...button }) => (
          <Button
            key={decision}
            {...button}
            compact={actions.length === 1}
            busy={isPending && decision === lastDecision}
            disabled={!isOnline || (isPending && decision !== lastDecision)}
            onPress={() => handleDecision(decision)}
            style={!isLargeText && styles.rowButton}
          />
        ))}
      </View>
      {dialog}
    </>
  );
};

const styles = StyleSheet.create({
  actions: { gap: space.sm },
  row: { flexDirection: 'row' },
  rowButton: { flex: 1, paddingHorizontal: space.xs },
});
