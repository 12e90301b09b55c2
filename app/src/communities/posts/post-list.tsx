import type { Post } from '@coached/domain/communities/post';
import type { ReactElement, ReactNode } from 'react';
import { Answered } from '../../sync/answered.tsx';
import type { Pages } from '../../sync/use-pages.ts';
import { Loading } from '../../ui/empty.tsx';
import { List } from '../../ui/list.tsx';

interface Props {
  pages: Pages<Post>;
  header?: ReactNode;
  empty: ReactElement;
  children: (shown: Post) => ReactNode;
}

export function PostList({ pages, children, ...props }: Props): ReactNode {
  return (
    <Answered answer={pages}>
      {(posts) => (
        <List
          spaced
          {...props}
          items={posts}
          renderItem={children}
          footer={pages.hasMore && !pages.error && <Loading />}
          onEndReached={pages.loadMore}
        />
      )}
    </Answered>
  );
}
