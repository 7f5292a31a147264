import type { PropsWithChildren, ReactNode } from 'react';
import { ListCard } from './ListCard';
import { SectionHeader } from './SectionHeader';

/** A card of list items under a heading. */
export function ListSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>{children}</ListCard>
    </>
  );
}
