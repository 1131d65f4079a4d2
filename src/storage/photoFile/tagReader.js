import { createReader } from "exifreader/core";
import { avif, gif, heic, jpeg, png, tiff, webp } from "exifreader/formats";
import { exif } from "exifreader/groups";

export default createReader({ formats: [jpeg, png, heic, avif, webp, gif, tiff], groups: [exif] });
