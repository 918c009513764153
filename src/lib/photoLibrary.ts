import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";
import { AppError } from "@/domain/errors";

/** A temporary file from the camera or the library. */
export interface Picture {
  uri: string;
  fileSize?: number;
}

/** The system's picker needs no permission. Resolves with none if the person cancels. */
export async function pickPictures(most: number): Promise<Picture[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
  }).catch((cause: unknown) => {
    throw new AppError("not-a-photo", { cause });
  });
  return assets ?? [];
}

/** What was picked after Android killed the app behind the picker. */
export async function picturesPickedMeanwhile(): Promise<Picture[]> {
  const result = await getPendingResultAsync();
  if (result && "code" in result) throw new AppError("not-a-photo", { cause: result });
  return result?.assets ?? [];
}
