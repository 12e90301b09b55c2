import { isVideoLink } from '@coached/domain/media/video';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/banner.tsx';
import { ChoiceField } from '../ui/chips.tsx';
import { Loading } from '../ui/empty.tsx';
import { Failure } from '../ui/failure.tsx';
import { Link } from '../ui/link';
import { Text } from '../ui/text.tsx';
import { makeStyles, RADIUS } from '../ui/theme.ts';
import { useMedia } from './use-media.ts';
import { VideoLink } from './video-link.tsx';

const SPEEDS = [0.25, 0.5, 1];

const useStyles = makeStyles((colors) => ({
  video: { width: '100%', height: 420, borderRadius: RADIUS.control, backgroundColor: colors.fill },
}));

function Playing({ uri, onRetry }: { uri: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const player = useVideoPlayer(uri, (created) => void (created.loop = true));
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { playbackRate } = useEvent(player, 'playbackRateChange', { playbackRate: 1 });
  if (status === 'error') {
    return (
      <>
        <Banner
          icon={VideoOff}
          text={t('media.unplayable')}
          action={{ label: t('app.retry'), onPress: onRetry }}
        />
        <Text color="accent">
          <Link url={uri} download>
            {t('media.download')}
          </Link>
        </Text>
      </>
    );
  }
  return (
    <>
      <VideoView
        player={player}
        nativeControls
        playsInline
        contentFit="contain"
        style={styles.video}
      />
      <ChoiceField
        label={t('media.speed')}
        even
        options={SPEEDS.map((value) => ({ value, label: t('media.times', { value }) }))}
        value={playbackRate}
        onChange={(speed) => Object.assign(player, { playbackRate: speed })}
      />
    </>
  );
}

function Located({ mediaKey }: { mediaKey: string }): ReactNode {
  const { uri, error, renew } = useMedia(mediaKey);
  if (uri) return <Playing key={uri} uri={uri} onRetry={renew} />;
  return error ? <Failure error={error} onRetry={renew} /> : <Loading />;
}

/** A user's video with its sound and controls, which can be slowed to study a movement. */
export function VideoPlayer({ mediaKey }: { mediaKey: string }): ReactNode {
  return isVideoLink(mediaKey) ? <VideoLink url={mediaKey} /> : <Located mediaKey={mediaKey} />;
}
