public class Main {
    static String encode(String text, int offset) {
        offset = offset % 26 + 26;
        StringBuilder encoded = new StringBuilder();
        for (char i : text.toCharArray()) {
            if (Character.isLetter(i)) {
                char base = Character.isUpperCase(i) ? 'A' : 'a';
                encoded.append((char) (base + (i - base + offset) % 26));
            } else
                encoded.append(i);
        }
        return encoded.toString();
    }

    public static void main(String[] args) {
        String secret = encode("The quick brown Fox!", 12);
        System.out.println(secret + " " + encode(secret, -12));
        char[] letters = secret.toCharArray();
        for (int i = 0; i < letters.length; i++) letters[i] ^= 32;
        System.out.println(String.copyValueOf(letters, 0, 3));
    }
}
