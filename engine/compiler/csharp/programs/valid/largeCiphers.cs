using System;
using System.Linq;
using System.Text;

public static class Ciphers
{
    static readonly (int Value, string Numeral)[] Numerals =
    {
        (1000, "M"), (900, "CM"), (500, "D"), (400, "CD"), (100, "C"), (90, "XC"), (50, "L"), (40, "XL"), (10, "X"), (9, "IX"), (5, "V"), (4, "IV"), (1, "I"),
    };

    static char Shift(char letter, int offset)
    {
        if (!Char.IsLetter(letter)) return letter;
        char first = char.IsUpper(letter) ? 'A' : 'a';
        return (char)(((letter - first + offset) % 26 + 26) % 26 + first);
    }

    static string ApplyVigenere(string text, string key, int direction)
    {
        int used = 0;
        return new string(text.Select(letter => char.IsLetter(letter) ? Shift(letter, direction * (key[used++ % key.Length] - 'A')) : letter).ToArray());
    }

    static string EncodeRuns(string text)
    {
        var encoded = new StringBuilder();
        for (int start = 0, end = 0; start < text.Length; start = end)
        {
            while (end < text.Length && text[end] == text[start]) end++;
            encoded.Append(end - start).Append(text[start]);
        }
        return encoded.ToString();
    }

    static string ToRoman(int number)
    {
        string result = "";
        foreach (var (value, numeral) in Numerals)
            for (; number >= value; number -= value) result += numeral;
        return result;
    }

    static void EncryptBlock(uint[] block, uint[] key)
    {
        uint sum = 0;
        for (var round = 0; round < 32; round++)
        {
            block[0] += (((block[1] << 4) ^ (block[1] >> 5)) + block[1]) ^ (sum + key[sum & 3]);
            sum += 0x9E3779B9;
            block[1] += (((block[0] << 4) ^ (block[0] >> 5)) + block[0]) ^ (sum + key[(sum >> 11) & 3]);
        }
    }

    static byte[] ApplyStreamCipher(byte[] key, byte[] data)
    {
        byte[] box = Enumerable.Range(0, 256).Select(value => (byte)value).ToArray();
        byte i = 0, j = 0;
        do
        {
            j += (byte)(box[i] + key[i % key.Length]);
            (box[i], box[j]) = (box[j], box[i]);
        } while (++i != 0);
        j = 0;
        return Array.ConvertAll(data, item =>
        {
            j += box[++i];
            (box[i], box[j]) = (box[j], box[i]);
            return (byte)(item ^ box[(box[i] + box[j]) & 0xFF]);
        });
    }

    static bool PassesLuhn(string digits) =>
        digits.Reverse().Select((digit, index) => int.Parse(digit.ToString()) << (index & 1)).Sum(value => value / 10 + value % 10) % 10 == 0;

    public static void Main()
    {
        string secret = ApplyVigenere("Attack at Dawn!", "LEMON", 1);
        Console.WriteLine(secret + " / " + ApplyVigenere(secret, "LEMON", -1));
        Console.WriteLine(EncodeRuns("WWWWBWWCCCCCCCCCCCC") + " " + ToRoman(1994) + " " + PassesLuhn("49927398716"));
        uint[] block = { 0x01234567, 0x89ABCDEF };
        EncryptBlock(block, new uint[] { 1, 2, 3, 0xFFFFFFFFu });
        Console.WriteLine("{0:x8}{1:x8}", block[0], block[1]);
        Console.WriteLine(Convert.ToHexString(ApplyStreamCipher(Encoding.ASCII.GetBytes("Key"), Encoding.ASCII.GetBytes("Plaintext"))));
    }
}
