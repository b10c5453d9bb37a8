import { MAX_PHOTO_SIDE } from "../../core/media";
import { blobDraft } from "./blobs";
import { PHOTO_QUALITY, preparePhotos } from "./photoBatch";

const chooseFiles = (source, limit) =>
    new Promise(resolve => {
        const input = document.createElement("input");
        input.type = "file";
        input.accept = "image/*";
        input.hidden = true;
        if (source === "camera") input.setAttribute("capture", "environment");
        else input.multiple = limit > 1;
        input.onchange = input.oncancel = () => {
            input.remove();
            resolve([...input.files]);
        };
        // Safari sends no events from an input that is not in the page.
        document.body.append(input);
        input.click();
    });

// Decoding applies the orientation tag, and a canvas keeps nothing but pixels.
const shrink = async file => {
    const image = await createImageBitmap(file);
    const longer = Math.max(image.width, image.height);
    const scale = Math.min(1, MAX_PHOTO_SIDE / longer);
    const canvas = document.createElement("canvas");
    canvas.width = Math.max(1, Math.round(image.width * scale));
    canvas.height = Math.max(1, Math.round(image.height * scale));

    const context = canvas.getContext("2d");
    // JPEG would turn what is transparent black.
    context.fillStyle = "white";
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = "high";
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
    image.close();

    const jpeg = await new Promise(resolve =>
        canvas.toBlob(resolve, "image/jpeg", PHOTO_QUALITY),
    );
    return blobDraft("image", jpeg);
};

export const pickPhotos = async ({ source, limit }) =>
    preparePhotos(await chooseFiles(source, limit), {
        limit,
        sizeOf: file => file.size,
        shrink,
    });
