import { LONG_NAME } from "./seed";

export default async function visits({ taps, stop, dialog, simulate }) {
  await taps("People", LONG_NAME, "Visits");
  await stop("Person, visits", /^Visit of/);
  await taps(/^Visit of/);
  await stop("Visit review, summary", "Copy as text");
  await dialog("Whose visit", "Change person");
  await taps(/^Front:/);
  await stop("Visit review", "Adjust");
  await dialog("Visit photo menu", "More", "Correct the view");
  await stop("Correct the view", "Left side");
  await taps("Cancel");
  await dialog("Old visit question", "Retake");
  await taps(/^Left side:/, "Library");
  await stop("Visit photo picker", /^Photo, Standing/);
  await dialog("Other day question", /^Photo, Standing/);
  await taps("Back");
  await dialog("Delete visit question", "Delete visit");
  await taps("Visit report");
  await stop("Visit report", "Share PDF");
  await taps("Back", "Back", "Repeat");
  await stop("Guided visit", "Show last visit");

  await simulate({ detector: "empty" });
  await taps("Take photo");
  await stop("Photo check", "Keep it");
  await simulate({ detector: "fixed" });
  await taps("Retake", /^Review so far/);
  await stop("Visit review, to check", "Place points");
  await taps("Delete visit", "Delete", "Back", "Back");

  await taps("Visit");
  await stop("Who is this visit for", "Not now");
  await taps("Not now", "Standing posture", "Knee flexion", "Left knee flexion");
  await stop("Choose tests", "Right knee flexion");
  await taps("Start visit");
  await stop("Guided visit, lying", "Hands-free");
  await taps("Hands-free");
  await stop("Hands-free", "Cancel timer");
  await taps("Back");
}
