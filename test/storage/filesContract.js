/** Uses a `files` service and gives what it saw. It stands alone, so that a browser test can send it into the page. */
export async function exerciseFiles(files) {
  const text = async (...range) => String.fromCharCode(...(await files.read(...range)));
  const fails = (promise) => promise.then(() => false).catch(() => true);
  const seen = {};

  const written = await files.writeTemporary("Left knee é.csv", "abcdef");
  seen.name = decodeURIComponent(written.split("/").pop());
  await files.move(written, "one/a.txt");
  await files.copy("one/a.txt", "one/b.txt");
  await files.move("one/b.txt", "two/b.txt");
  seen.lists = [await files.list("one"), await files.list("two"), await files.list("on")];
  seen.reads = [
    await text(await files.uriOf("two/b.txt")),
    await text("one/a.txt", 2, 2),
    await text("one/a.txt", 4, 9),
  ];
  seen.base64 = await files.readBase64("one/a.txt");
  seen.sizes = [await files.sizeOf("one/a.txt"), await files.sizeOf("one/b.txt")];
  seen.refusals = [
    await fails(files.move("one/a.txt", "two/b.txt")),
    await fails(files.copy("one/a.txt", "two/b.txt")),
    await fails(files.move("one/b.txt", "two/c.txt")),
    await fails(files.read("one/b.txt")),
  ];

  const stream = await files.openTemporary("large.zip");
  await stream.write(Uint8Array.of(120, 121));
  await stream.write(Uint8Array.of(0, 122).subarray(1));
  seen.temporaries = [await text(await stream.close()), await text(await files.copyToTemporary("one/a.txt", "c.txt"))];

  const writes = [
    { offset: 4, bytes: Uint8Array.of(69, 0).subarray(0, 1) },
    { offset: 0, bytes: Uint8Array.of(65, 66) },
  ];
  await files.overwrite("two/b.txt", writes);

  await files.clearTemporary();
  await files.remove("one/a.txt");
  await files.remove("one/a.txt");
  seen.afterwards = [await files.uriOf("one/a.txt"), await text("two/b.txt"), (await files.freeBytes()) > 0];
  return seen;
}

export const FILES_CONTRACT = {
  name: "Left knee é.csv",
  lists: [["a.txt"], ["b.txt"], []],
  reads: ["abcdef", "cd", "ef"],
  base64: "YWJjZGVm",
  sizes: [6, null],
  refusals: [true, true, true, true],
  temporaries: ["xyz", "abcdef"],
  afterwards: [null, "ABcdEf", true],
};
