/** The signed-in identity. A guest has none. */
export interface Account {
  uid: string;
  email: string | null;
}
