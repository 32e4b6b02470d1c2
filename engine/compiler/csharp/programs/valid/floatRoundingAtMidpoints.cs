foreach (string text in new[] { "1.00000005960464477550", "-1.00000005960464477550", "7.038531e-26", "16777217", "-infinity" })
    Console.WriteLine(BitConverter.SingleToInt32Bits(float.Parse(text)));
foreach (long value in new[] { 9007199791611903, 9007199791611904, 9007199791611905, -9007199791611905 })
    Console.WriteLine((double)(float)value);
