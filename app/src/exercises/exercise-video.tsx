import { isVideoLink } from '@coached/domain/media/video';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useMedia } from '../media/use-media.ts';
import { VideoLink } from '../media/video-link.tsx';
import { useSelected } from '../sync/use-client.ts';
import { IconButton } from '../ui/button.tsx';
import { Box } from '../ui/elements';
import { Icon } from '../ui/icon.tsx';
import { Row } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { makeStyles } from '../ui/theme.ts';
import { useHasPainted } from '../ui/use-first-screen.ts';

const useStyles = makeStyles((colors) => ({
  stage: { width: '100%', aspectRatio: 16 / 9, maxHeight: 300, backgroundColor: colors.stage },
  filling: { flex: 1, backgroundColor: colors.stage },
  video: { position: 'absolute', width: '100%', height: '100%' },
  control: { position: 'absolute', right: 8, bottom: 8 },
  missing: { padding: 16, justifyContent: 'center', backgroundColor: colors.fill },
}));

interface Props {
  name: string;
  videoKey: string;
  /** Takes all the room that its parent has. */
  fill?: boolean;
}

function Missing(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={useStyles().missing}>
      <Icon glyph={VideoOff} color="muted" />
      <Text color="muted">{t('exercises.videoOffline')}</Text>
    </Row>
  );
}

function Clip({
  name,
  uri,
  fill,
  renew,
}: Omit<Props, 'videoKey'> & { uri: string; renew: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const player = useVideoPlayer(uri, (created) => {
    created.loop = true;
    created.muted = true;
    created.keepScreenOnWhilePlaying = false;
    created.audioMixingMode = 'mixWithOthers';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const [isReady, setReady] = useState(false);
  if (status === 'readyToPlay' && !isReady) setReady(true);
  useEffect(() => {
    let isShown = isReady;
    void AccessibilityInfo.isReduceMotionEnabled().then(
      (isStill) => isShown && !isStill && player.play(),
    );
    return () => {
      isShown = false;
    };
  }, [player, isReady]);

  // A clip that stops working part of the way has most likely outlived its signed URL.
  const hasLapsed = isReady && status === 'error';
  useEffect(() => {
    if (hasLapsed) renew();
  }, [hasLapsed, renew]);

  if (status === 'error') return <Missing />;
  return (
    <Box style={fill ? styles.filling : styles.stage}>
      <VideoView
        player={player}
        nativeControls={false}
        // Android's default surface ignores rounded corners, and lags behind scrolling.
        surfaceType="textureView"
        playsInline
        contentFit="contain"
        style={styles.video}
      />
      <Box style={styles.control}>
        <IconButton
          label={t(isPlaying ? 'exercises.pauseVideo' : 'exercises.playVideo', { name })}
          kind="secondary"
          icon={isPlaying ? Pause : Play}
          onPress={() => (isPlaying ? player.pause() : player.play())}
        />
      </Box>
    </Box>
  );
}

function LocatedClip({ videoKey, ...props }: Props): ReactNode {
  const styles = useStyles();
  const { uri, error, renew } = useMedia(videoKey);
  const hasPainted = useHasPainted();
  if (uri && hasPainted) return <Clip key={uri} {...props} uri={uri} renew={renew} />;
  return error ? <Missing /> : <Box style={props.fill ? styles.filling : styles.stage} />;
}

/** A silent loop of the movement. It is tried afresh when the connection returns. */
export function ExerciseVideo(props: Props): ReactNode {
  const isOffline = useSelected((client) => client.status().contact === 'offline');
  const [seen, setSeen] = useState({ isOffline, returns: 0 });
  if (seen.isOffline !== isOffline)
    setSeen({ isOffline, returns: seen.returns + (isOffline ? 0 : 1) });
  if (isVideoLink(props.videoKey)) return <VideoLink url={props.videoKey} />;
  return <LocatedClip key={seen.returns} {...props} />;
}
