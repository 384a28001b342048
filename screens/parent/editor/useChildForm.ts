import {yupResolver} from '@hookform/resolvers/yup';
import {pick} from 'es-toolkit/object';
import {isEqual} from 'es-toolkit/predicate';
import {useEffect, useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useChildren} from '../../../contexts/ChildrenContext';
import {
  childProfileSchema,
  createDefaultProfile,
} from '../../../domain/childProfile';
import type {Child, ChildProfile} from '../../../domain/types';
import {useChildDraftRef} from './ChildDraftContext';

interface ChildForm {
  form: UseFormReturn<ChildProfile>;
  hasUnsavedChanges: boolean;
}

/**
 * The form for child, or for a new child when it is undefined. Starts from the
 * draft if there is one, and mirrors its changes there until isClosing is true.
 */
export function useChildForm(
  child: Child | undefined,
  isClosing: boolean,
): ChildForm {
  const {children} = useChildren();
  const draftRef = useChildDraftRef();
  const childId = child?.id;
  const [initialProfile] = useState(() =>
    child
      ? pick(child, ['name', 'avatarId', 'dailyLimitMin'])
      : createDefaultProfile(children),
  );
  const form = useForm<ChildProfile>({
    defaultValues: draftRef.current?.profile ?? initialProfile,
    mode: 'onChange',
    resolver: yupResolver(childProfileSchema),
  });
  const profile = form.watch();
  const hasUnsavedChanges = !isClosing && !isEqual(profile, initialProfile);

  useEffect(() => {
    draftRef.current = hasUnsavedChanges ? {childId, profile} : null;
  }, [childId, draftRef, hasUnsavedChanges, profile]);

  return {form, hasUnsavedChanges};
}
