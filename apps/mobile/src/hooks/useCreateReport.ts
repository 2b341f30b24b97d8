import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { getToday } from '@/domain/dates';
import { createId } from '@/domain/ids';
import { UNTITLED_REPORT_TITLE } from '@/domain/reportRules';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentUser } from '@/store/selectors/entities';

import { useEnqueueMutation } from './useEnqueueMutation';

/** Returns a function that creates an empty report and opens it in the editor. */
export function useCreateReport(): () => Promise<void> {
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const user = useAppSelector(selectCurrentUser);
  const isCreatingRef = useRef(false);

  return async () => {
    if (isCreatingRef.current || !navigation.isFocused()) return;
    isCreatingRef.current = true;
    const reportId = createId();
    const isSaved = await enqueueMutation({
      type: 'report/create',
      reportId,
      title: UNTITLED_REPORT_TITLE,
      problem: '',
      sessionDate: getToday(),
      facilitatorName: user?.displayName ?? '',
      sections: [],
    });
    if (isSaved) navigation.navigate('ReportEditor', { reportId });
    isCreatingRef.current = false;
  };
}
