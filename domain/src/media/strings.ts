export const media = {
  empty: 'This file is empty.',
  tooLarge: 'This file is larger than {{max, number}} MB.',
  tooManyPixels: 'This picture has more than 100 megapixels.',
  notAnImage: "This file can't be read as a picture. Use a JPEG, PNG or WebP.",
  notAVideo: "This file can't be read as a video. Use an MP4, MOV or WebM.",
  accountFull:
    'Your storage on this server is full. Delete some photos or videos, and retry tomorrow.',
  notUploaded: "This hasn't been uploaded yet.",
  lost: 'This file is no longer on this device.',
  take: 'Take photo',
  choose: 'Choose from library',
  film: 'Record video',
  chooseVideo: 'Choose a video',
  kinds: { image: 'Photo', video: 'Video' },
  speed: 'Speed',
  times: '{{value, number}}×',
  unplayable: "This video can't be played here.",
  download: 'Download the video',
  camera: {
    denied:
      "Coached isn't allowed to use the camera. Allow it in settings, or choose a photo that you already have.",
    openSettings: 'Open settings',
    steps: {
      menu: "Tap the icon beside the address. In the Home Screen app, open the phone's Settings, then Safari.",
      find: "Open this site's settings, and find Camera.",
      allow: 'Choose Allow, and come back here.',
    },
  },
  sent: '{{share, number(style: percent)}} sent',
  upload: { image: 'Photo upload', video: 'Video upload' },
};
