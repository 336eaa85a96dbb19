import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInPrompt } from '../context/SignInPromptContext';
import { Button } from './ui/Button';

interface FollowButtonProps {
  isFollowed: boolean;
  isCompact?: boolean;
  onChange: (isFollowed: boolean) => void;
}

export function FollowButton({ isFollowed, isCompact, onChange }: FollowButtonProps): ReactElement {
  const { t } = useTranslation();
  const { runSignedIn } = useSignInPrompt();

  return (
    <Button
      label={t(isFollowed ? 'common.unfollow' : 'common.follow')}
      variant={isFollowed || isCompact ? 'secondary' : 'primary'}
      isCompact={isCompact}
      requiresConnection
      onPress={() => runSignedIn('follow', () => onChange(!isFollowed))}
    />
  );
}
