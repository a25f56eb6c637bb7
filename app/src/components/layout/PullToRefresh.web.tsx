import { useRef, type ReactElement, type ReactNode } from 'react';
import { Spinner } from '@/components/Spinner';
import { useRefresh } from '@/hooks/useRefresh';

const pullDistance = 80;

/** Wraps the scroll view. The page itself never scrolls, so the browser's own gesture does not work here. */
export function PullToRefresh({ children }: { top: number; children?: ReactNode }): ReactElement {
  const { isRefreshing, refresh } = useRefresh();
  const startY = useRef<number>(undefined);
  return (
    <div
      style={{ position: 'relative', display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
      onTouchStart={({ currentTarget, touches }) => {
        startY.current = currentTarget.firstElementChild?.scrollTop ? undefined : touches[0]?.clientY;
      }}
      onTouchEnd={({ changedTouches }) => {
        if ((changedTouches[0]?.clientY ?? 0) - (startY.current ?? Infinity) > pullDistance) refresh();
      }}
    >
      {children}
      {isRefreshing && <Spinner style={{ position: 'absolute', alignSelf: 'center', top: 8 }} />}
    </div>
  );
}
