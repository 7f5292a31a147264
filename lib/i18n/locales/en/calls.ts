export const calls = {
  checkCamera: 'Check your camera before you join',
  startingCamera: 'Starting your camera…',
  cameraFailed: "Your camera didn't start. Close other apps that use it, or join without video.",
  joinNow: 'Join now',
  joinWithoutVideo: 'Join without video',
  rejoin: 'Join again',
  earlyTitle: "You're a little early",
  earlyMessage: 'You can join 10 minutes before the start ({{time}}).',
  denied: {
    camera: 'To be seen, open Settings and allow Camera for Evenday. You can also join without video.',
    microphone: {
      title: 'Allow your microphone',
      message:
        'To be heard in the visit, open Settings and allow Microphone for Evenday. You can also send a message.',
    },
    both: {
      title: 'Allow your camera and microphone',
      message:
        'To be seen and heard in the visit, open Settings and allow Camera and Microphone for Evenday. You can also send a message.',
    },
  },
  mute: 'Mute',
  unmute: 'Unmute',
  camera: 'Camera',
  turnCameraOn: 'Turn camera on',
  turnCameraOff: 'Turn camera off',
  flip: 'Flip',
  end: 'End',
  selfView: 'Your video',
  ownCameraOff: 'Your camera is off',
  peerCameraOff: 'Camera is off',
  peerMuted: '{{name}} is muted',
  continuesBehindReport: "You're still in the visit. Go back to see the video.",
  phases: {
    connecting: {
      title: 'Connecting…',
      message: 'This usually takes a few seconds.',
    },
    waiting: {
      title: 'Waiting for {{name}}',
      message: 'The visit starts as soon as they join.',
    },
    peerLeft: {
      title: '{{name}} stepped away',
      message: "The visit continues as soon as they're back.",
    },
    reconnecting: {
      title: 'Reconnecting…',
      message: 'The connection dropped. Stay here and the visit will continue.',
    },
    offline: {
      title: "You're offline",
      message: "The visit continues as soon as you're back online.",
    },
  },
  endTitle: 'End this visit?',
  endMessage: "It ends for both of you and can't be joined again.",
  endVisit: 'End visit',
  stay: 'Stay in the visit',
  exits: {
    completed: {
      title: 'Visit ended',
      message: 'Thought of something else? You can message {{name}} at any time.',
    },
    cancelled: {
      title: 'This visit was cancelled',
      message: 'Message {{name}} to find another time.',
    },
    missed: {
      title: 'The time for this visit has passed',
      message: 'Message {{name}} to find another time.',
    },
    left: {
      title: 'You left the visit',
      message: "You can join again while it's still open.",
    },
    replaced: {
      title: 'You joined on another phone',
      message: "The visit continues there. This phone's camera and microphone are off.",
    },
    mediaUnavailable: {
      title: "Your camera or microphone didn't start",
      message: 'Close other apps that use them, then join again.',
    },
    rejected: {
      title: "We couldn't join the visit",
    },
  },
};
