// A photo's doubts are stored in its `analysis` until they are answered.

const ABOUT_VIEW = ["unsureView", "otherView"];

export const isAboutView = ({ code }) => ABOUT_VIEW.includes(code);

export const doubtsOf = (photo) => photo.analysis?.doubts ?? [];

/** Such a photo counts for nothing, since the wrong view swaps left and right. */
export const isViewInDoubt = (photo) => doubtsOf(photo).some(isAboutView);
