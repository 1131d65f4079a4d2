const HEIGHTS = { ear: 0.1, shoulder: 0.2, elbow: 0.35, wrist: 0.48, hip: 0.5, knee: 0.7, ankle: 0.9, heel: 0.92 };

function jointsWith(kneeAhead) {
  const joints = { nose: [0.55, 0.1, 1] };
  for (const side of ["left", "right"]) {
    for (const [part, y] of Object.entries(HEIGHTS)) joints[`${side}_${part}`] = [0.5, y, 1];
    joints[`${side}_knee`][0] += kneeAhead;
    joints[`${side}_foot_index`] = [0.6, 0.92, 1];
  }
  return joints;
}

/** The least track that an analysis could have stored: three frames of a bending knee. */
export default function plainTrack(fields) {
  return {
    ...{ fromMs: 0, toMs: 400, view: "right", facing: { frontal: "front", sagittal: "right" }, square: true },
    naming: { name: "knee_angle", side: "right", view: "right", index: 0 },
    samples: [0, 0.125, 0.25].map((ahead, index) => ({ timeMs: 200 * index, joints: jointsWith(ahead) })),
    anchors: [],
    ...fields,
  };
}
