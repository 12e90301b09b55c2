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
  sent: '{{share, number(style: percent)}} sent',
  upload: { image: 'Photo upload', video: 'Video upload' },
};
