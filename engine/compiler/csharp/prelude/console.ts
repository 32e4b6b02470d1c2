import { writeOutputMethods } from './textStreams';

export const CONSOLE = String.raw`
namespace System {
  public enum ConsoleColor {
    Black, DarkBlue, DarkGreen, DarkCyan, DarkRed, DarkMagenta, DarkYellow, Gray, DarkGray, Blue, Green, Cyan, Red, Magenta, Yellow, White,
  }

  public readonly struct ConsoleKeyInfo(char keyChar) {
    public char KeyChar => keyChar;
  }

  /// Behaves as the console of a program whose output is redirected, so it has no colours.
  public static class Console {
    static TextWriter output, error;
    static TextReader input;
    public static void Write(string value) {
      if (output == null) Native.WriteOutput(value ?? "");
      else output.Write(value);
    }
    ${writeOutputMethods('public static')}
    public static TextReader In => input ??= new StreamReader(OpenStandardInput());
    public static string ReadLine() => In.ReadLine();
    public static int Read() => In.Read();
    public static void SetIn(TextReader newIn) => input = Arguments.RequireNonNull(newIn, "newIn");
    public static void SetOut(TextWriter newOut) => output = Arguments.RequireNonNull(newOut, "newOut");
    public static void SetError(TextWriter newError) => error = Arguments.RequireNonNull(newError, "newError");
    public static Stream OpenStandardInput() => new Stream(null);
    public static Stream OpenStandardOutput() => new Stream(new StandardWriter(false));
    public static void SetCursorPosition(int left, int top) {}
    public static bool IsInputRedirected => true;
    public static bool IsOutputRedirected => true;
    public static ConsoleKeyInfo ReadKey(bool intercept = false) => new ConsoleKeyInfo((char)Math.Max(0, Read()));
    public static TextWriter Out => output ?? new StandardWriter(false);
    public static TextWriter Error => error ?? new StandardWriter(true);
    public static ConsoleColor ForegroundColor { get; set; }
    public static ConsoleColor BackgroundColor { get; set; }
    public static string Title { get; set; }
    public static Encoding OutputEncoding { get; set; }
    public static Encoding InputEncoding { get; set; }
    public static bool CursorVisible { set {} }
    public static void Beep(int frequency = 0, int duration = 0) {}
    public static void ResetColor() {}
    public static void Clear() {}
  }

  public static class Environment {
    public static string NewLine => "\n";
    public static int TickCount => (int)(long)Clock.Milliseconds;
    public static bool Is64BitProcess => true;
    [Library("exitProgram")] public static extern void Exit(int exitCode);
  }
}

namespace System.Diagnostics {
  /// As in a release build, these do nothing.
  public static class Debug {
    public static void Assert(bool condition, string message = null) {}
    public static void Write(object value) {}
    public static void WriteLine(object value) {}
    public static void WriteLine(string format, params object[] args) {}
  }
  public static class Debugger { public static bool IsAttached => false; }
}
`;
