import { concatenateBytes } from './bytes';
import { assembleJpeg, parseJpeg } from './jpeg';

function createXmpSegment(clipByteCount: number): Uint8Array {
  // A timestamp of -1 means unspecified; players then take the middle of the clip as the still.
  const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/">
<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description rdf:about=""
 xmlns:GCamera="http://ns.google.com/photos/1.0/camera/"
 xmlns:Container="http://ns.google.com/photos/1.0/container/"
 xmlns:Item="http://ns.google.com/photos/1.0/container/item/"
 GCamera:MotionPhoto="1"
 GCamera:MotionPhotoVersion="1"
 GCamera:MotionPhotoPresentationTimestampUs="-1">
<Container:Directory><rdf:Seq>
<rdf:li rdf:parseType="Resource">
<Container:Item Item:Mime="image/jpeg" Item:Semantic="Primary" Item:Length="0" Item:Padding="0"/>
</rdf:li>
<rdf:li rdf:parseType="Resource">
<Container:Item Item:Mime="video/mp4" Item:Semantic="MotionPhoto" Item:Length="${clipByteCount}"/>
</rdf:li>
</rdf:Seq></Container:Directory>
</rdf:Description>
</rdf:RDF>
</x:xmpmeta>`;
  const payload = new TextEncoder().encode(`http://ns.adobe.com/xap/1.0/\0${xmp}`);
  const segmentLength = payload.length + 2;
  return concatenateBytes([Uint8Array.of(0xff, 0xe1, segmentLength >> 8, segmentLength), payload]);
}

/** Returns a Motion Photo 1.0 file: the JPEG with an XMP directory, followed by the MP4. */
export function createMotionPhoto(jpegBytes: Uint8Array, clipBytes: Uint8Array): Uint8Array {
  const { exifSegment, colorProfileSegments, imageSegments } = parseJpeg(jpegBytes);
  const metadataSegments = [
    ...(exifSegment ? [exifSegment] : []),
    createXmpSegment(clipBytes.length),
    ...colorProfileSegments,
  ];
  return concatenateBytes([assembleJpeg(metadataSegments, imageSegments), clipBytes]);
}
