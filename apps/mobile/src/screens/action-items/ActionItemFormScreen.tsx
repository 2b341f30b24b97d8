import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ActionItemFormFields } from '@/components/action-items/ActionItemFormFields';
import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import {
  createActionItemFields,
  getActionItemFields,
  type ActionItemFields,
} from '@/domain/actionItemForm';
import { useActionItemForm } from '@/hooks/useActionItemForm';
import { useSaveActionItem } from '@/hooks/useSaveActionItem';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectActionItemById } from '@/store/selectors/entities';

export function ActionItemFormScreen({
  navigation,
  route,
}: RootScreenProps<'ActionItemForm'>): ReactElement {
  const { actionItemId, reportId = null, title = '' } = route.params ?? {};
  const item = useAppSelector((state) =>
    actionItemId === undefined ? undefined : selectActionItemById(state, actionItemId),
  );
  // Fixed when the form opens, so that a sync neither overwrites typing nor counts as an edit.
  const [initialFields] = useState(() =>
    item ? getActionItemFields(item) : createActionItemFields(title, reportId),
  );
  const draftKey = `actionItem:${actionItemId ?? `new:${reportId}:${initialFields.title}`}`;
  const { form, hasChanges, discardDraft } = useActionItemForm(draftKey, initialFields);
  const saveActionItem = useSaveActionItem(actionItemId, initialFields);

  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function leaveForm(action: NavigationAction): void {
    setBlockedAction(null);
    discardDraft();
    navigation.dispatch(action);
  }

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (isSavedRef.current) leaveForm(action);
    else setBlockedAction(action);
  });

  async function submitFields(fields: ActionItemFields): Promise<void> {
    if (isSavedRef.current) return;
    isSavedRef.current = await saveActionItem(fields);
    if (isSavedRef.current) navigation.goBack();
  }

  const isNew = actionItemId === undefined;
  return (
    <Screen
      header={<ScreenHeader title={isNew ? 'New action item' : 'Edit action item'} hasBackButton />}
      footer={
        <BottomBar isColumn>
          <Button
            label="Save"
            isLoading={form.formState.isSubmitting}
            onPress={() => form.handleSubmit(submitFields)()}
          />
        </BottomBar>
      }
    >
      <ScreenScrollView>
        <ActionItemFormFields form={form} isNew={isNew} />
      </ScreenScrollView>
      {blockedAction && (
        <ConfirmDialog
          isVisible
          title={isNew ? 'Discard this action item?' : 'Discard your changes?'}
          message="What you entered here has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => leaveForm(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
