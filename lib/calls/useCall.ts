import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useSocket } from '@/lib/api/useSocket';
import { showErrorToast } from '@/lib/feedback/toasts';
import { useDeviceServices } from '@/lib/runtime/appRuntime';
import { createCallController, type CallController } from './callController';
import type { CallSnapshot, JoinSettings } from './callSnapshot';

export interface Call {
  controller: CallController;
  snapshot: CallSnapshot;
}

/** A notification can open another visit above a running call, whose peer must not hear the new one. */
let latestController: CallController | undefined;

/** Joins the call on mount, and releases the camera and microphone on unmount. */
export function useCall(callId: string, settings: JoinSettings): Call {
  const socket = useSocket();
  const { webRtc, callAudio } = useDeviceServices();
  const [controller] = useState(() => createCallController({ callId, settings, socket, webRtc }));
  const snapshot = useStore(controller.state);
  const isAudioPlaying = snapshot.mediaStatus === 'connected' && !snapshot.exit;

  useEffect(() => {
    latestController?.dispose();
    latestController = controller;
    void controller.startCall();
    const subscription = AppState.addEventListener('change', (status) =>
      controller.setInBackground(status === 'background'),
    );
    return () => {
      subscription.remove();
      controller.dispose();
    };
  }, [controller]);

  useEffect(() => {
    if (!isAudioPlaying) return;
    callAudio.startRouting().catch(showErrorToast);
    return () => void callAudio.stopRouting().catch(showErrorToast);
  }, [callAudio, isAudioPlaying]);

  return { controller, snapshot };
}
