import { useEffect, useState } from "react";
import { useLiveQuery } from "../records";
import { deviceFiles } from "./files/deviceFiles";
import { fetchFile } from "./files/transfers";

/** A query for a file's bytes, with the `progress` of its download. It tries again when the file reaches the server. */
export function useDocumentBytes(id) {
  const { data: onServer } = useLiveQuery(async (view) => Boolean(await view.get("document_files", id)), [id]);
  const [tries, setTries] = useState(0);
  const [query, setQuery] = useState({ loading: true });
  const isLoaded = Boolean(query.data);

  useEffect(() => {
    if (isLoaded || onServer === undefined) return undefined;
    let wanted = true;
    const show = (next) => wanted && setQuery(next);
    show({ loading: true });
    deviceFiles()
      .then((files) => fetchFile(files, id, (progress) => show({ loading: true, progress })))
      .then(
        (data) => show({ data }),
        (error) => show({ error, offline: error.offline }),
      );
    return () => {
      wanted = false;
    };
  }, [id, onServer, tries, isLoaded]);

  return { ...query, reload: () => setTries(tries + 1) };
}

/** Brings a member's photo to this device if it can be had. Until then an icon stands in. */
export function useFetchedPhoto(document) {
  const id = document?.id;
  useEffect(() => {
    if (!id) return;
    deviceFiles()
      .then((files) => files.shelf.has(id, "thumb") || fetchFile(files, id))
      .catch(() => undefined);
  }, [id]);
}
