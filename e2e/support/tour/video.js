export default async function video({ taps, stop, dialog }) {
  await taps("Videos", /^Video, Squats/, /^Repetition 2/);
  await stop("Movement", "Save this angle");
  await dialog("Choose angle", /^Choose angle/);
  await dialog("Export curve", "Export curve", "PDF");
  await stop("Movement report", "Share PDF");
  await taps("Back");
  await taps("More", "Add to charts", /^Maximiliana/);
  await stop("Movement, test chooser", "Squat");
  await taps("Cancel");
  await dialog("Video menu", "More", "Hide movement");
  await stop("Video Viewer", "Show movement");
  await taps("Show movement", "More", "Analyze again");
  await stop("Movement, stretch", "Start here");
  await taps("Cancel", "More", "Level");
  await stop("Video, level", "Done");
  await taps("Cancel", "More", "Compare");
  await stop("Compare, one video", "Choose right video");
  await taps("Choose right video", /^Video, /);
  await stop("Compare, two videos", /^Line up the right/);
  await dialog("Compare, line up", /^Line up the right/);
  await taps("Overlay");
  await stop("Compare, videos overlaid", "Side by side");
  await taps("Back", "Back", "Photos");
}
