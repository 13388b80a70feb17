/** Ids and keys have passed their schemas, so they are safe in a path. */
export type MediaStore = {
  /** Stores the bytes whole and durably. Answers false, changing nothing, if the key is taken. */
  writeOnce(clinicId: string, key: string, bytes: Buffer): Promise<boolean>;
  read(clinicId: string, key: string): Promise<Buffer | null>;
  keysOf(clinicId: string, patientId: string): Promise<string[]>;
  /** Removes all of a patient's files. */
  erase(clinicId: string, patientId: string): Promise<void>;
  close?(): void;
};
