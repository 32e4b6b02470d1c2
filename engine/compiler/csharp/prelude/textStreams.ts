export function writeOutputMethods(modifiers: string): string {
  return `${modifiers} void Write<T>(T value) => Write(Helpers.ToText(value));
    ${modifiers} void Write(object value) => Write(Helpers.ToText(value));
    ${modifiers} void Write(char[] buffer) => Write(new string(buffer));
    ${modifiers} void Write(char[] buffer, int index, int count) => Write(new string(buffer, index, count));
    ${modifiers} void Write(string format, params object[] arg) => Write(string.Format(format, arg));
    ${modifiers} void WriteLine() => Write("\\n");
    ${modifiers} void WriteLine(string value) => Write(value + "\\n");
    ${modifiers} void WriteLine<T>(T value) => Write(value + "\\n");
    ${modifiers} void WriteLine(object value) => Write(value + "\\n");
    ${modifiers} void WriteLine(char[] buffer) => WriteLine(new string(buffer));
    ${modifiers} void WriteLine(char[] buffer, int index, int count) => WriteLine(new string(buffer, index, count));
    ${modifiers} void WriteLine(string format, params object[] arg) => WriteLine(string.Format(format, arg));`;
}

export const TEXT_STREAMS = String.raw`
namespace System.IO;

public abstract class TextWriter : IDisposable {
  protected bool isClosed;
  internal TextWriter() {}
  internal abstract void WriteText(string text);
  public void Write(string value) => WriteText(isClosed ? throw new ObjectDisposedException(null, "Cannot write to a closed TextWriter.") : value ?? "");
  ${writeOutputMethods('public')}
  public virtual void Flush() {}
  public void Close() => Dispose();
  public virtual void Dispose() {}
}

public sealed class StringWriter(StringBuilder sb) : TextWriter {
  internal override void WriteText(string text) => sb.Append(text);
  public StringWriter() : this(new StringBuilder()) {}
  public StringBuilder GetStringBuilder() => sb;
  public override void Dispose() => isClosed = true;
  public override string ToString() => sb.ToString();
}

public abstract class TextReader : IDisposable {
  internal TextReader() {}
  public abstract int Peek();
  public abstract int Read();
  public int Read(char[] buffer, int index, int count) {
    int readCount = 0;
    while (readCount < count && Peek() >= 0) buffer[index + readCount++] = (char)Read();
    return readCount;
  }
  public virtual string ReadLine() {
    if (Peek() < 0) return null;
    string line = "";
    while (Peek() is not (-1 or '\n' or '\r')) line += (char)Read();
    if (Read() == '\r' && Peek() == '\n') Read();
    return line;
  }
  public string ReadToEnd() {
    string text = "";
    while (Peek() >= 0) text += (char)Read();
    return text;
  }
  public void Close() => Dispose();
  public virtual void Dispose() {}
}

public sealed class StringReader(string s) : TextReader {
  string text = Arguments.RequireNonNull(s, "s");
  int offset;
  public override int Peek() {
    if (text == null) throw new ObjectDisposedException(null, "Cannot read from a closed TextReader.");
    return offset < text.Length ? text[offset] : -1;
  }
  public override int Read() => Peek() < 0 ? -1 : text[offset++];
  public override void Dispose() => text = null;
}

/// Only the standard streams exist.
public sealed class Stream : IDisposable {
  internal readonly TextWriter writer;
  internal Stream(TextWriter writer) { this.writer = writer; }
  public void Dispose() {}
}

/// As in .NET, text is written when the buffer is full or flushed.
public sealed class StreamWriter : TextWriter {
  const int BufferLength = 1024;
  readonly Stream stream;
  string buffer = "";
  public bool AutoFlush { get; set; }
  public StreamWriter(Stream stream) { this.stream = stream; }
  internal override void WriteText(string text) {
    buffer += text;
    for (; buffer.Length > BufferLength; buffer = buffer.Substring(BufferLength)) stream.writer.Write(buffer.Substring(0, BufferLength));
    if (AutoFlush) Flush();
  }
  public override void Flush() {
    stream.writer.Write(buffer);
    buffer = "";
  }
  public override void Dispose() {
    Flush();
    isClosed = true;
  }
}

sealed class StandardWriter(bool isError) : TextWriter {
  internal override void WriteText(string text) {
    if (isError) Native.WriteError(text);
    else Native.WriteOutput(text);
  }
}

public sealed class StreamReader(Stream stream) : TextReader {
  public bool EndOfStream => Peek() < 0;
  public override int Peek() => Native.PeekInputCharacter();
  public override int Read() => Native.ReadInputCharacter();
  public override string ReadLine() => Native.ReadInputLine();
}
`;
