import { signOut } from '@/services/api';
import { crewDrafts, paintedMonths, useDrafts } from '@/services/drafts';
import { confirm, type Question } from '@/services/overlays';
import { isPageExitGuarded } from '@/services/page-exit';
import { storedWrites } from '@/services/unresolved-writes';
import { useLocale } from './useLocale';

/** Signs out after a question, which names what is not saved. Answers whether it did. */
export function useSignOut(): (question: Pick<Question, 'title' | 'message'>) => Promise<boolean> {
  const { t, day, month } = useLocale();
  return async ({ title, message }) => {
    const { drafts } = useDrafts.getState();
    const dates = [
      ...new Set(crewDrafts(drafts).map(({ date }) => day(date))),
      ...paintedMonths(drafts).map((name) => month(name)),
      ...storedWrites(drafts).flatMap(({ label, state, isOfDraft }) => (isOfDraft || state === 'saved' ? [] : label)),
      ...(isPageExitGuarded() ? [t('settings.openForm')] : []),
    ];
    const destructive = dates.length > 0;
    const warning = destructive && t('settings.signOutDrafts', { dates: dates.join(', ') });
    const isWanted = await confirm({
      title,
      message: [warning, message].filter(Boolean).join('\n\n'),
      confirmLabel: t('settings.signOut'),
      destructive,
    });
    if (isWanted) await signOut();
    return isWanted;
  };
}
