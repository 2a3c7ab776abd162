import { ReportSheet } from '@/app/components/community/ReportSheet';
import { showErrorToast, useConfirmation, useMenu, type MenuOption } from '@/app/components/ui';
import { useOverlay } from '@/app/providers/OverlayProvider';
import { useSession } from '@/app/providers/SessionProvider';
import { useSignInGate } from '@/app/providers/SignInGateProvider';
import { useBlock, type Account } from './useBlocks';
import { usePostDeletion, type PostReference } from './usePostDeletion';

interface ContentMenuOptions {
  author: Account;
  /** Absent on a business profile, where the menu is about the account. */
  post?: PostReference;
  /** Called when a block or a deletion takes the content away. */
  onHidden?: () => void;
}

/** Returns a function that shows the "…" menu: Delete on the user's own post, else Report and Block. */
export function useContentMenu({ author, post, onHidden }: ContentMenuOptions): () => void {
  const { user } = useSession();
  const requireSignIn = useSignInGate();
  const showOverlay = useOverlay();
  const showMenu = useMenu();
  const askConfirmation = useConfirmation();
  const blockAuthor = useBlock(author);
  const deletePost = usePostDeletion();

  function showReportSheet(): void {
    void showOverlay((closeOverlay) => (
      <ReportSheet author={author} post={post} onClose={closeOverlay} />
    ));
  }

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Block ${author.displayName}?`,
      message: 'You won’t see their threads, comments, stories or business. They won’t be told.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    void blockAuthor();
    onHidden?.();
  }

  async function confirmDeletion(ownPost: PostReference): Promise<void> {
    const message =
      ownPost.type === 'thread'
        ? 'Its comments are deleted too. This can’t be undone.'
        : 'This can’t be undone.';
    const isConfirmed = await askConfirmation({
      title: `Delete this ${ownPost.type}?`,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletePost(ownPost).then(onHidden, showErrorToast);
  }

  if (post && user?.id === author.id) {
    return () =>
      showMenu(`Your ${post.type}`, [
        {
          icon: 'trash-outline',
          tone: 'danger',
          title: `Delete ${post.type}`,
          onSelect: () => confirmDeletion(post),
        },
      ]);
  }
  const options: MenuOption[] = [
    {
      icon: 'flag-outline',
      title: 'Report',
      subtitle: 'Ask a moderator to take a look',
      onSelect: () => requireSignIn('Sign in to send a report', showReportSheet),
    },
    {
      icon: 'ban-outline',
      tone: 'danger',
      title: 'Block',
      subtitle: 'Hide everything from this account',
      onSelect: () => requireSignIn('Sign in to block an account', confirmBlock),
    },
  ];
  return () => showMenu(author.displayName, options);
}
